import pytest

from tests.support.meetings import build_meeting_body, create_meeting


@pytest.mark.parametrize(
    ("link", "expected_kind", "expected_vendor"),
    [
        ("https://meet.google.com/abc-defg-hij", "meet", "meet"),
        ("https://teams.live.com/meet/123", "teams", "teams"),
        ("https://TEAMS.microsoft.com:443/l/meetup-join/19%3ax%40thread.v2/0", "teams", "teams"),
        ("https://example.com/?next=meet.google.com", "other", None),
        ("https://meet.google.com.example.com/abc", "meet", None),
    ],
)
def test_link_is_classified_by_its_host(organiser, link, expected_kind, expected_vendor):
    meeting = create_meeting(organiser, link=link)

    assert (meeting["linkKind"], meeting["linkVendor"]) == (expected_kind, expected_vendor)


def test_link_is_stored_trimmed_and_otherwise_unchanged(organiser):
    link = "https://TEAMS.microsoft.com:443/l/meetup-join/19%3ax%40thread.v2/0"

    assert create_meeting(organiser, link=f" {link} ")["link"] == link


def test_homograph_host_is_shown_as_punycode(organiser):
    meeting = create_meeting(organiser, link="https://meet.g\u043e\u043egle.com/abc")

    assert meeting["linkHost"] == "meet.xn--ggle-55da.com"


@pytest.mark.parametrize(
    ("link", "expected_code"),
    [
        ("http://meet.google.com/abc", "https_required"),
        ("javascript:alert(1)", "https_required"),
        ("meet.google.com/abc", "https_required"),
        ("https://meet.google.com@example.com/", "link_credentials"),
        ("https://user:secret@meet.google.com/", "link_credentials"),
        ("https://", "invalid_link"),
        ("https://example.com\\.meet.google.com/", "invalid_link"),
        ("https://example.com/a\nb", "invalid_link"),
        ("https://example.com:port/", "invalid_link"),
        ("https://[example.com/", "invalid_link"),
        ("https://example..com/", "invalid_link"),
    ],
)
def test_invalid_link_is_refused(organiser, link, expected_code):
    response = organiser.post("/meetings", json=build_meeting_body(link=link))

    assert response.json()["fields"] == {"link": expected_code}


@pytest.mark.parametrize("empty_link", [None, " "])
def test_clearing_the_link_clears_its_kind(organiser, empty_link):
    meeting = create_meeting(organiser, link="https://meet.google.com/abc")

    updated = organiser.patch(f"/meetings/{meeting['id']}", json={"link": empty_link}).json()

    assert (updated["link"], updated["linkKind"]) == (None, None)
