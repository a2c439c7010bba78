import pytest

from tests.support.database import count_queries


def list_names(viewer, **params):
    return [item["name"] for item in viewer.get("/members", params=params).json()["items"]]


def test_pages_list_the_organisation_by_name(organisation, member, external_admin):
    for name in ("zoe Adams", "Álvaro Gil", "Bela Shah"):
        organisation.add_member(name=name)

    first_page = member.get("/members", params={"limit": 2}).json()

    assert [item["name"] for item in first_page["items"]] == ["Álvaro Gil", "Bela Shah"]
    assert list_names(member, cursor=first_page["nextCursor"]) == ["Meera Nair", "zoe Adams"]


@pytest.mark.parametrize("search_text", ["jose", " MUÑOZ  José ", "finance@"])
def test_search_matches_name_or_address_as_typed(organisation, member, search_text):
    organisation.add_member(name="José Muñoz", email="finance@example.com")

    assert list_names(member, q=search_text) == ["José Muñoz"]


@pytest.mark.parametrize("search_text", ["%", "_", "\\"])
def test_search_treats_sql_wildcards_as_text(member, search_text):
    assert list_names(member, q=search_text) == []


def test_active_filter_omits_deactivated_members(organisation, member):
    organisation.add_member(name="Former Colleague", active=False)

    assert list_names(member, active=True) == ["Meera Nair"]


def test_only_admins_see_account_state(admin, organiser):
    def get_account_state(viewer):
        item = viewer.get("/members", params={"q": admin.email}).json()["items"][0]
        assert viewer.get(f"/members/{admin.id}").json() == item
        return item["twoFactorEnabled"], item["invitationPending"]

    assert None not in get_account_state(admin)
    assert get_account_state(organiser) == (None, None)


def test_query_count_does_not_grow_with_members(organisation, admin):
    initial_count = count_queries(lambda: admin.get("/members"))
    for _ in range(49):
        organisation.add_member()

    assert count_queries(lambda: admin.get("/members")) == initial_count
