from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from charging.unit_tokens import issue_unit_token
from dispatch import services
from dispatch.serializers import AcceptedOfferSerializer, LiveOfferSerializer
from fleet.api import DriverView


class LiveOfferView(DriverView):
    @extend_schema(operation_id="getLiveOffer", responses=LiveOfferSerializer)
    def get(self, request: Request) -> Response:
        """Return the offer that the driver can accept now, if any."""
        offer = services.find_live_offer(self.driver.id)
        return Response(LiveOfferSerializer({"offer": offer}).data)


class AcceptOfferView(DriverView):
    @extend_schema(operation_id="acceptOffer", request=None, responses=AcceptedOfferSerializer)
    def post(self, request: Request, offer_id: UUID) -> Response:
        """Accept atomically. 409: job_taken, job_cancelled, offer_expired or job_in_progress."""
        job = services.accept_offer(self.driver, offer_id)
        accepted_offer = {"job": job, "unit_token": issue_unit_token(job)}
        return Response(AcceptedOfferSerializer(accepted_offer).data)


class DeclineOfferView(DriverView):
    @extend_schema(operation_id="declineOffer", request=None, responses={204: None})
    def post(self, request: Request, offer_id: UUID) -> Response:
        """Decline the offer. An offer that is already declined or expired also gives 204."""
        services.decline_offer(self.driver, offer_id)
        return Response(status=HTTPStatus.NO_CONTENT)
