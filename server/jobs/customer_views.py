import uuid

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api import CustomerView
from common.serializers import validate_input
from jobs.customer_requests import cancel_request, create_request, get_request
from jobs.customer_serializers import CustomerRequestCreateSerializer, CustomerRequestSerializer


class CustomerRequestListView(CustomerView):
    @extend_schema(
        operation_id="createCustomerRequest",
        request=CustomerRequestCreateSerializer,
        responses={200: CustomerRequestSerializer, 201: CustomerRequestSerializer},
    )
    def post(self, request: Request) -> Response:
        """Request a charge. A repeat returns 200; the same `id` with another body is a 409."""
        fields = validate_input(CustomerRequestCreateSerializer, request.data)
        request_id = fields.pop("id")
        is_created = create_request(self.api_key, request_id, fields)
        serializer = CustomerRequestSerializer(get_request(self.api_key, request_id))
        return Response(serializer.data, status=201 if is_created else 200)


class CustomerRequestDetailView(CustomerView):
    @extend_schema(operation_id="getCustomerRequest", responses=CustomerRequestSerializer)
    def get(self, request: Request, id: uuid.UUID) -> Response:
        """Return a request that this API key created."""
        return Response(CustomerRequestSerializer(get_request(self.api_key, id)).data)


class CustomerRequestCancelView(CustomerView):
    @extend_schema(
        operation_id="cancelCustomerRequest", request=None, responses=CustomerRequestSerializer
    )
    def post(self, request: Request, id: uuid.UUID) -> Response:
        """Cancel a request. Once charging has started the answer is 409 `invalid_transition`."""
        cancel_request(self.api_key, id)
        return Response(CustomerRequestSerializer(get_request(self.api_key, id)).data)
