import json

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from console.links import get_record_url
from console.tests.helpers import get_form_errors, get_hidden_values, get_text, submit_form
from fleet.geojson import MAX_GEOJSON_BYTES
from fleet.models import Zone
from fleet.tests.factories import ZoneFactory, create_square_polygon

ADD_URL = "/admin/fleet/zone/add/"
ZONE_VALUES = {"name": "Harbour", "currency": "eur", "time_zone": "Europe/Berlin"}
POLYGON = create_square_polygon(half_side_degrees=0.01)
FEATURE = {"type": "Feature", "properties": {}, "geometry": POLYGON}
FEATURE_COLLECTION = {"type": "FeatureCollection", "features": [FEATURE]}


def create_upload(content):
    return SimpleUploadedFile("zone.geojson", content)


def request_preview(client, **values):
    return client.post("/admin/fleet/zone/preview/", get_hidden_values(client, ADD_URL) | values)


@pytest.mark.parametrize("document", [POLYGON, FEATURE, FEATURE_COLLECTION])
def test_pasted_geojson_defines_a_zone(dispatcher_client, document):
    submit_form(dispatcher_client, ADD_URL, **ZONE_VALUES, geojson=json.dumps(document))

    assert Zone.objects.values_list("polygon", "currency").get() == (POLYGON, "EUR")


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_upload_replaces_the_outline(dispatcher_client, encoding):
    zone = ZoneFactory()
    values = {
        "geojson": json.dumps(zone.polygon),
        "geojson_file": create_upload(json.dumps(FEATURE_COLLECTION).encode(encoding)),
    }

    submit_form(dispatcher_client, get_record_url(zone), **ZONE_VALUES, **values)

    assert Zone.objects.get().polygon == POLYGON


def test_upload_survives_an_error_in_another_field(dispatcher_client):
    upload = create_upload(json.dumps(FEATURE).encode())

    response = submit_form(dispatcher_client, ADD_URL, geojson_file=upload)

    assert json.dumps(POLYGON) in get_text(response)


def test_duplicate_name_is_refused(dispatcher_client):
    ZoneFactory(name=ZONE_VALUES["name"])

    response = submit_form(dispatcher_client, ADD_URL, **ZONE_VALUES, geojson=json.dumps(POLYGON))

    assert "already exists" in get_form_errors(response)["name"][0]


@pytest.mark.parametrize(
    ("ring", "cause"),
    [
        ([[0, 0], [1, 0], [1, 1], [0, 1]], "is open"),
        ([[0, 0], [1, 1], [1, 0], [0, 1], [0, 0]], "crosses itself"),
        ([[0, 0], [1, 0], [1, 91], [0, 0]], "out of range"),
    ],
)
def test_invalid_ring_names_its_cause(dispatcher_client, ring, cause):
    geojson = json.dumps({"type": "Polygon", "coordinates": [ring]})

    response = submit_form(dispatcher_client, ADD_URL, **ZONE_VALUES, geojson=geojson)

    assert cause in get_form_errors(response)["geojson"][0]


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        pytest.param(b"", "is empty", id="empty"),
        pytest.param(b"PK\x03\x04\xff\xfe", "not a UTF-8 text file", id="zip"),
        pytest.param(b"1" * (MAX_GEOJSON_BYTES + 1), "larger than 2 MB", id="oversized"),
    ],
)
def test_invalid_upload_names_its_cause(dispatcher_client, content, cause):
    upload = create_upload(content)

    response = submit_form(dispatcher_client, ADD_URL, **ZONE_VALUES, geojson_file=upload)

    assert cause in get_form_errors(response)["geojson_file"][0]


def test_outline_is_required(dispatcher_client):
    response = submit_form(dispatcher_client, ADD_URL, **ZONE_VALUES)

    assert get_form_errors(response) == {"geojson": ["Paste the zone’s GeoJSON, or upload a file."]}


def test_preview_draws_the_outline_and_saves_nothing(dispatcher_client):
    response = request_preview(dispatcher_client, geojson=json.dumps(POLYGON))

    assert 'class="map-zone" d="M177.3,403.3 462.7,403.3 462.7,36.7 177.3,36.7' in response.text
    assert "3.8 km² around 38.9000° N, 77.0300° W" in get_text(response)
    assert not Zone.objects.exists()


@pytest.mark.usefixtures("town_roads")
def test_preview_draws_the_streets_of_the_road_data(dispatcher_client):
    response = request_preview(dispatcher_client, geojson=json.dumps(POLYGON))

    assert 'class="map-minor" d="M' in response.text


def test_preview_shows_the_validation_error(dispatcher_client):
    assert "This is not valid JSON" in get_text(request_preview(dispatcher_client, geojson="{"))


def test_oversized_paste_names_the_limit_and_keeps_the_form(dispatcher_client):
    geojson = json.dumps(POLYGON).ljust(2 * MAX_GEOJSON_BYTES)

    response = submit_form(dispatcher_client, ADD_URL, **ZONE_VALUES, geojson=geojson)

    assert get_form_errors(response) == {"geojson": ["The GeoJSON is larger than 2 MB."]}
    assert 'value="Harbour"' in response.text
