"""Properties of the whole output. The sentences are model-written."""

import random

import pytest

from quorate.summaries import Segment, SummaryLine, get_summariser
from quorate.summaries.scoring import FEATURE_VOCABULARY, load_weights

MEETING = [
    Segment(0, "Good morning, everyone."),
    Segment(5, "The library roof has been leaking since the storm in October."),
    Segment(20, "Um, the builder quoted nine thousand for the the roof repair."),
    Segment(35, "Our insurance covers half of the roof repair."),
    Segment(50, "We decided to accept the quote."),
    Segment(65, "Volunteer numbers fell during the winter months."),
    Segment(80, "How can the school help us recruit volunteers?"),
    Segment(95, "Anita will write to the head teacher."),
]


def summarise_english(segments):
    return get_summariser().summarise(segments, "en")


def split_tokens(text):
    return [word.strip(".,?").lower() for word in text.split()]


@pytest.mark.parametrize(
    "text", ["Hello, one two", "hello one two", "Testing, testing, one two three.", "", " ", "..."]
)
def test_speech_without_content_gives_no_lines(text):
    assert summarise_english([Segment(0, text)]) == []


def test_empty_transcript_gives_no_lines():
    assert summarise_english([]) == []


def test_meeting_gives_all_four_kinds_in_order():
    kinds = dict.fromkeys(line.kind for line in summarise_english(MEETING))
    assert list(kinds) == ["summary", "discussion_point", "decision", "task"]


def test_each_line_is_a_subsequence_of_the_speech_at_its_time():
    text_by_time = {segment.start_sec: segment.text for segment in MEETING}
    for line in summarise_english(MEETING):
        spoken_tokens = iter(split_tokens(text_by_time[line.start_sec]))
        assert all(token in spoken_tokens for token in split_tokens(line.text))


def test_discussion_points_do_not_repeat_other_lines():
    lines = summarise_english(MEETING)
    points = {line.text for line in lines if line.kind == "discussion_point"}
    assert points.isdisjoint(line.text for line in lines if line.kind != "discussion_point")


def test_segment_order_does_not_change_the_result():
    assert summarise_english(MEETING[::-1]) == summarise_english(MEETING)


def test_speech_separated_by_silence_keeps_both_times():
    lines = summarise_english(
        [Segment(10, "we decided to repair the"), Segment(5340, "i will call the builder")]
    )
    assert [(line.kind, line.start_sec) for line in lines if line.kind != "summary"] == [
        ("decision", 10),
        ("task", 5340),
    ]


def test_fillers_and_stutters_are_dropped():
    lines = summarise_english([Segment(3, "so um we we decided to uh repair the the roof")])
    assert SummaryLine("decision", "We decided to repair the roof", 3) in lines


def test_repeated_numerals_are_kept():
    lines = summarise_english([Segment(3, "we approved the plan for twenty twenty eight")])
    assert SummaryLine("decision", "We approved the plan for twenty twenty eight", 3) in lines


@pytest.fixture(scope="module")
def three_hour_lines():
    generator = random.Random(0)
    vocabulary = [f"term{index}" for index in range(2000)]
    return summarise_english(
        [
            Segment(start_sec, " ".join(generator.choices(vocabulary, k=70)))
            for start_sec in range(0, 3 * 3600, 30)
        ]
    )


def test_long_unpunctuated_transcript_gives_bounded_output(three_hour_lines):
    assert len(three_hour_lines) <= 25
    assert max(len(line.text.split()) for line in three_hour_lines) <= 60


def test_discussion_points_cover_the_whole_meeting(three_hour_lines):
    points = [line for line in three_hour_lines if line.kind == "discussion_point"]
    assert {line.start_sec // 1800 for line in points} == set(range(6))


def test_unsupported_language_is_named_in_the_error():
    with pytest.raises(ValueError, match="got 'fr'"):
        get_summariser().summarise(MEETING, "fr")


def test_learned_weights_name_only_topic_independent_words():
    tokens = {
        token
        for weights in load_weights().values()
        for name in weights
        if name.startswith(("word:", "pair:", "context:"))
        for token in name.partition(":")[2].split()
    }
    assert tokens - FEATURE_VOCABULARY == {"*", "^"}
