from rest_framework.permissions import AllowAny
from rest_framework.views import APIView


class PublicView(APIView):
    """Base of the endpoints that need no Authorization header."""

    permission_classes = (AllowAny,)
