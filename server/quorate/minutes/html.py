"""Sanitisation of minutes, and their plain text."""

import re
from html import unescape

import nh3

_BLOCK_TAGS = ("blockquote", "br", "div", "h1", "h2", "h3", "hr", "li", "ol", "p", "ul")
_INLINE_TAGS = ("a", "b", "em", "i", "s", "strike", "strong", "u")

_cleaner = nh3.Cleaner(
    tags={*_BLOCK_TAGS, *_INLINE_TAGS},
    attributes={"*": set(), "a": {"href"}},
    url_schemes={"https", "mailto"},
    url_relative="deny",
    link_rel=None,
)
_tag_remover = nh3.Cleaner(tags=set())
_BLOCK_TAG_PATTERN = re.compile(f"</?(?:{'|'.join(_BLOCK_TAGS)})>")


def sanitise_html(html: str) -> str:
    """Keep headings, emphasis, lists and https or mailto links; keep only the text of the rest."""
    return _cleaner.clean(html)


def extract_text(sanitised_html: str) -> str:
    return unescape(_tag_remover.clean(_BLOCK_TAG_PATTERN.sub("\n", sanitised_html))).strip()
