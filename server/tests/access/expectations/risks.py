from tests.access.rules import (
    OWN_ORGANISERS,
    RECORD_ORGANISERS,
    RECORD_VIEWERS,
    SIGNED_IN,
    Route,
)


def build_risk_body(scenario):
    return {"title": "Late funding", "probability": 4, "severity": 5, "ownerId": scenario.member_id}


ROUTES = [
    Route("GET /risks", SIGNED_IN, listed_id="risk_id"),
    Route("POST /risks", OWN_ORGANISERS, json=build_risk_body),
    Route("GET /risks/{}", RECORD_VIEWERS, "risk_id"),
    Route("PATCH /risks/{}", RECORD_VIEWERS, "risk_id", json={"status": "monitoring"}),
    Route("PATCH /risks/{}", RECORD_ORGANISERS, "risk_id", json={"title": "Renamed"}),
    Route("DELETE /risks/{}", RECORD_ORGANISERS, "risk_id"),
]
