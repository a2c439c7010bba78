import codecs
import csv
import io

import pytest

from tests.support.meetings import create_meeting
from tests.support.risks import create_risk
from tests.support.tasks import create_task, insert_task


def load_csv_rows(viewer, name, **query):
    text = viewer.get(f"/exports/{name}", params=query).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def test_file_starts_with_byte_order_mark(member):
    assert member.get("/exports/tasks").content.startswith(codecs.BOM_UTF8 + b'"Title"')


def test_text_in_five_scripts_round_trips(organiser):
    text = 'Plan, "año"\nनिर्णय నిర్ణయం ನಿರ್ಧಾರ'
    create_task(organiser, organiser, description=text)

    assert load_csv_rows(organiser, "tasks")[0]["Description"] == text


@pytest.mark.parametrize("title", ["=1+1", "+91 rollout", "-5 degrees", "@SUM(A1)", "＝1+1"])
def test_formula_becomes_text(organiser, title):
    create_risk(organiser, organiser, title=title)

    assert load_csv_rows(organiser, "risks")[0]["Title"] == f"'{title}"


def test_labels_follow_member_language(organiser):
    organiser.patch("/me", json={"locale": "es"})
    create_risk(organiser, organiser, probability=4, severity=5)

    assert load_csv_rows(organiser, "risks")[0]["Nivel"] == "Crítico"


def test_semicolon_delimiter_is_available(member):
    content = member.get("/exports/risks", params={"delimiter": "semicolon"}).content

    assert b'"Title";"Status"' in content


def test_export_takes_list_filters(member):
    insert_task(member, "done")
    open_task_id = insert_task(member)

    assert [row["Reference"] for row in load_csv_rows(member, "tasks", status="open")] == [
        open_task_id
    ]


def test_member_gets_no_hidden_titles(organiser, member):
    meeting = create_meeting(organiser)
    parent = create_task(organiser, organiser)
    create_task(organiser, member, parentTaskId=parent["id"], meetingId=meeting["id"])

    [row] = load_csv_rows(member, "tasks")

    assert (row["Meeting"], row["Parent task"]) == ("", "")


def test_subtask_names_visible_parent(organiser):
    parent = create_task(organiser, organiser, title="Parent")
    create_task(organiser, organiser, parentTaskId=parent["id"])

    assert [row["Parent task"] for row in load_csv_rows(organiser, "tasks")] == ["", "Parent"]


def test_audit_export_has_old_and_new_value(admin):
    admin.patch("/organisation", json={"maskScreens": True})

    [row] = load_csv_rows(admin, "audit-events")

    assert (row["Field"], row["Old value"], row["New value"]) == ("maskScreens", "False", "True")
