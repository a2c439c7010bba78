"""Selection of the part of a meeting tree that the connected view shows."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import datetime

MAX_LEVEL_COUNT = 5
MAX_MEETING_COUNT = 200


@dataclass(frozen=True)
class TreeNode:
    id: str
    parent_id: str | None
    start: datetime
    is_visible: bool


def _walk_ancestors(nodes: Mapping[str, TreeNode], node: TreeNode) -> Iterator[TreeNode]:
    """Yield `node` and then its ancestors among `nodes`."""
    yield node
    while node.parent_id and node.parent_id in nodes:
        node = nodes[node.parent_id]
        yield node


def _group_children(nodes: Iterable[TreeNode]) -> dict[str | None, list[TreeNode]]:
    children = defaultdict(list)
    for node in sorted(nodes, key=lambda node: (node.start, node.id)):
        children[node.parent_id].append(node)
    return children


def _connect_nodes(
    nodes: Mapping[str, TreeNode], endpoints: Iterable[TreeNode]
) -> dict[str, TreeNode]:
    """Return the smallest subtree that contains `endpoints`, which are visible."""
    subtree: dict[str, TreeNode] = {}
    for end in endpoints:
        for node in _walk_ancestors(nodes, end):
            if node.id in subtree:
                break
            subtree[node.id] = node
    children = _group_children(subtree.values())
    root = next(node for node in subtree.values() if node.parent_id not in subtree)
    while not root.is_visible and len(children[root.id]) == 1:
        del subtree[root.id]
        root = children[root.id][0]
    return subtree


def _list_levels(nodes: Mapping[str, TreeNode], opened: TreeNode) -> list[tuple[TreeNode, int]]:
    """Return at most `MAX_LEVEL_COUNT` levels that include `opened`, in pre-order with depths."""
    children = _group_children(nodes.values())
    root = list(_walk_ancestors(nodes, opened))[:MAX_LEVEL_COUNT][-1]

    def walk_descendants(node: TreeNode, depth: int) -> Iterator[tuple[TreeNode, int]]:
        yield node, depth
        if depth + 1 < MAX_LEVEL_COUNT:
            for child in children[node.id]:
                yield from walk_descendants(child, depth + 1)

    return list(walk_descendants(root, 0))


def select_shown_nodes(nodes: Mapping[str, TreeNode], opened_id: str) -> list[tuple[TreeNode, int]]:
    """Return the nodes to show, in pre-order with their depths.

    A hidden node stays only between visible ones, so it neither shows nor uses a level otherwise.
    Beyond `MAX_MEETING_COUNT`, the meetings nearest in time to the opened one stay.
    """
    opened = nodes[opened_id]
    tree = _connect_nodes(nodes, (node for node in nodes.values() if node.is_visible))
    window = {node.id: node for node, _depth in _list_levels(tree, opened)}
    nearest_nodes = sorted(
        (node for node in window.values() if node.is_visible),
        key=lambda node: (node != opened, abs(node.start - opened.start)),
    )
    return _list_levels(_connect_nodes(window, nearest_nodes[:MAX_MEETING_COUNT]), opened)
