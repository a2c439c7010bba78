def create_risk(organiser, owner, **values):
    body = {"title": "Supplier insolvency", "probability": 2, "severity": 3, "ownerId": owner.id}
    response = organiser.post("/risks", json={**body, **values})
    assert response.status_code == 201, response.text
    return response.json()
