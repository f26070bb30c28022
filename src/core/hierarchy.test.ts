import { describe, expect, it } from "vitest";

import { buildIssue, generateTestId } from "../../test/builders";
import { buildIssuesById } from "../../test/ruleContext";
import { createParentValidator, resolveHierarchy } from "./hierarchy";

const root = buildIssue();
const child = buildIssue({ parentId: root.id });
const grandchild = buildIssue({ parentId: child.id });
const otherRoot = buildIssue();

function resolveIssues(issues) {
  return resolveHierarchy(buildIssuesById(issues));
}

describe("resolveHierarchy", () => {
  it("lists ancestors root first", () => {
    expect(resolveIssues([grandchild, child, root]).get(grandchild.id)).toEqual([root.id, child.id]);
  });

  it("makes an issue with a missing parent a root", () => {
    expect(resolveIssues([child]).get(child.id)).toEqual([]);
  });

  it("makes the lowest id of a cycle the root", () => {
    const [outsideId, lowerId, higherId] = [generateTestId(), generateTestId(), generateTestId()];

    const hierarchy = resolveIssues([
      buildIssue({ id: outsideId, parentId: higherId }),
      buildIssue({ id: higherId, parentId: lowerId }),
      buildIssue({ id: lowerId, parentId: higherId }),
    ]);

    expect(hierarchy.get(outsideId)).toEqual([lowerId, higherId]);
  });

  it("puts an issue below level 3 under its level-2 ancestor", () => {
    const levelFourIssue = buildIssue({ parentId: grandchild.id });

    const hierarchy = resolveIssues([root, child, grandchild, levelFourIssue]);

    expect(hierarchy.get(levelFourIssue.id)).toEqual([root.id, child.id]);
  });
});

describe("createParentValidator", () => {
  const hierarchy = resolveIssues([root, child, { ...grandchild, status: "dropped" }, otherRoot]);

  it("allows a new issue at level 3", () => {
    expect(createParentValidator(hierarchy, null)(child.id)).toBeNull();
  });

  it("refuses a new issue at level 4", () => {
    expect(createParentValidator(hierarchy, null)(grandchild.id)).toBe("depthLimit");
  });

  it("allows a move whose subtree ends at level 3", () => {
    expect(createParentValidator(hierarchy, child.id)(otherRoot.id)).toBeNull();
  });

  it("counts a dropped descendant toward the subtree height", () => {
    expect(createParentValidator(hierarchy, root.id)(otherRoot.id)).toBe("depthLimit");
  });

  it("refuses the issue itself", () => {
    expect(createParentValidator(hierarchy, otherRoot.id)(otherRoot.id)).toBe("parentIsDescendant");
  });

  it("refuses a descendant", () => {
    expect(createParentValidator(hierarchy, root.id)(child.id)).toBe("parentIsDescendant");
  });
});
