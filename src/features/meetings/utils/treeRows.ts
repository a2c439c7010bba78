import type { ConnectedNode } from "../../../shared/api/generated";

export interface TreeRow extends ConnectedNode {
  /** For each level from 1 to `depth`: whether a later sibling continues that level's line. */
  continuedLevels: boolean[];
}

/** Adds the connector lines to `nodes`, which are in pre-order. */
export function buildTreeRows(nodes: readonly ConnectedNode[]): TreeRow[] {
  return nodes.map((node, index) => {
    const laterNodes = nodes.slice(index + 1);
    const continuedLevels = Array.from({ length: node.depth }, (_, levelIndex) => {
      const level = levelIndex + 1;
      return laterNodes.find((laterNode) => laterNode.depth <= level)?.depth === level;
    });
    return { ...node, continuedLevels };
  });
}
