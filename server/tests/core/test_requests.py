from tests.support.database import count_queries


def test_ready_reports_reachable_services(client):
    assert client.get("/ready").json() == {"status": "ok"}


def test_unknown_path_has_error_body(client):
    assert client.get("/missing").json() == {"code": "not_found", "message": "Not Found"}


def test_request_without_token_is_refused(client):
    assert client.get("/me").status_code == 401


def test_me_takes_one_query(member):
    assert count_queries(lambda: member.get("/me")) == 1


def test_patch_is_committed(member):
    member.patch("/me", json={"timeZone": "Asia/Kolkata"})

    assert member.get("/me").json()["timeZone"] == "Asia/Kolkata"


def test_invalid_field_is_named(member):
    response = member.patch("/me", json={"timeZone": "Mars/Olympus"})

    assert (response.status_code, response.json()["fields"]) == (422, {"timeZone": "invalid"})


def test_null_does_not_clear_required_field(member):
    assert member.patch("/me", json={"locale": None}).json()["fields"] == {"locale": "required"}


def test_misspelt_field_is_refused(member):
    assert member.patch("/me", json={"local": "es"}).json()["fields"] == {"local": "unknown_field"}


def test_body_with_many_unknown_fields_gets_one_error(member):
    response = member.patch("/me", json={str(index): 0 for index in range(101)})

    assert response.json()["fields"] == {"body": "too_many"}


def test_malformed_json_is_refused(member):
    response = member.patch("/me", content=b"{", headers={"Content-Type": "application/json"})

    assert response.status_code == 422


def test_oversized_json_names_limit(member):
    response = member.patch("/me", json={"timeZone": "x" * 3_000_000})

    assert (response.status_code, response.json()["message"]) == (413, "The limit is 2 MiB.")


def test_oversized_chunked_json_is_refused(member):
    response = member.patch("/me", content=iter([b"x" * 1_000_000] * 3))

    assert response.status_code == 413
