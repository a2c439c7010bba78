from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.meetings import create_meeting
from tests.support.organisations import OrganisationFactory
from tests.support.risks import create_risk
from tests.support.tasks import create_task

WORDS = [
    *["Budget", "AI", "data", "C++", "100%", "a_b", "x\\y", "it's", '"plan"', "(Q1)"],
    *["Revisión", "año", "ano", "¿Qué?", "समीक्षा", "चिंता", "चिता", "बजट।"],
    *["నిర్ణయం", "సమావేశం", "ನಿರ್ಧಾರ", "ವರದಿ,"],
]
ACCENT_TABLE = str.maketrans("óñé", "one")
GROUPS = ("meetings", "decisions", "tasks", "risks")

texts = st.lists(st.sampled_from(WORDS), min_size=1, max_size=6).map(" ".join)
records = st.lists(st.tuples(st.sampled_from(GROUPS), texts, st.booleans()), min_size=3, max_size=6)
fragments = st.builds(
    lambda word, start_index, change_case: change_case(word[min(start_index, len(word) - 2) :]),
    st.sampled_from(WORDS),
    st.integers(0, 3),
    st.sampled_from([str, str.upper, str.lower]),
)
queries = st.lists(fragments, min_size=1, max_size=2).map(" ".join)


def contains_all_words(text, query):
    plain_text = text.lower().translate(ACCENT_TABLE)
    return all(word in plain_text for word in query.lower().translate(ACCENT_TABLE).split())


def create_record(organiser, person, group, text):
    if group == "tasks":
        return create_task(organiser, person, title="#", description=text)["id"]
    if group == "risks":
        return create_risk(organiser, person, title="#", contingency=text)["id"]
    if group == "meetings":
        title, _, agenda_text = text.partition(" ")
        return create_meeting(organiser, person, title=title, agenda=agenda_text.split())["id"]
    meeting = create_meeting(organiser, person, title="#")
    return organiser.post(f"/meetings/{meeting['id']}/decisions", json={"text": text}).json()["id"]


@settings(max_examples=12)
@given(records, st.lists(queries, min_size=12, max_size=12))
def test_search_equals_substring_check_on_visible_records(client, records, queries):
    organisation = OrganisationFactory(client)
    organiser, member = organisation.add_member("organiser"), organisation.add_member()
    stored_records = [
        (create_record(organiser, member if is_shared else organiser, group, text), text, is_shared)
        for group, text, is_shared in records
    ]

    for query in queries:
        for viewer in (organiser, member):
            results = viewer.get("/search", params={"q": query}).json()
            assert {hit["id"] for group in GROUPS for hit in results[group]} == {
                record_id
                for record_id, text, is_shared in stored_records
                if contains_all_words(text, query) and (is_shared or viewer is organiser)
            }
