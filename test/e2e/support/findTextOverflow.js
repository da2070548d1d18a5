/**
 * Returns `{ fault, text }` for each rendered text that does not fit. It runs in the page, so it refers to nothing outside itself.
 * numberOfLines may shorten what a user wrote, but none of `interfaceTexts`.
 */
export function findTextOverflow(interfaceTexts) {
  const TOLERANCE = 1;
  const MAX_REPORTED_LENGTH = 80;
  // A hyphen ends a word. An apostrophe, a decimal separator and the colon of a time do not.
  const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’.,:][\p{L}\p{M}\p{N}]+)*/gu;
  const AXES = [
    { start: "left", end: "right", overflowProperty: "overflowX" },
    { start: "top", end: "bottom", overflowProperty: "overflowY" },
  ];
  const viewportBox = { left: 0, top: 0, right: window.innerWidth, bottom: window.innerHeight };

  const isRendered = (element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const isOutside = (box, container, { start, end }) => box[start] < container[start] - TOLERANCE || box[end] > container[end] + TOLERANCE;
  const hasLineLimit = (style) => style.webkitLineClamp !== "none" || style.textOverflow === "ellipsis";

  function listMatchRects(textNode, match) {
    const range = document.createRange();
    range.setStart(textNode, match.index);
    range.setEnd(textNode, match.index + match[0].length);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  // Leaves out the spaces that hang at the end of a line, and the part of the font's height that exceeds the line height.
  function measureText(textNode) {
    const rects = [...textNode.data.matchAll(/\S+/g)].flatMap((match) => listMatchRects(textNode, match));
    const lineHeight = parseFloat(getComputedStyle(textNode.parentElement).lineHeight) || Infinity;
    const getInset = (rect) => Math.max(0, rect.height - lineHeight) / 2;
    return {
      left: Math.min(...rects.map((rect) => rect.left)),
      right: Math.max(...rects.map((rect) => rect.right)),
      top: Math.min(...rects.map((rect) => rect.top + getInset(rect))),
      bottom: Math.max(...rects.map((rect) => rect.bottom - getInset(rect))),
    };
  }

  function findBoundsFault(textNode, textBox, axis) {
    let fault = null;
    for (let element = textNode.parentElement; element !== document.body; element = element.parentElement) {
      const style = getComputedStyle(element);
      const overflow = style[axis.overflowProperty];
      if (["inline", "contents"].includes(style.display)) continue;
      if (["auto", "scroll"].includes(overflow)) return fault;
      if (hasLineLimit(style) && !interfaceTexts.includes(element.textContent)) return fault;
      if (!isOutside(textBox, element.getBoundingClientRect(), axis)) continue;
      if (overflow !== "visible") return "is clipped";
      fault = "leaves its container";
    }
    return isOutside(textBox, viewportBox, axis) ? "leaves the viewport" : fault;
  }

  function listBrokenWords(textNode) {
    const spansLines = (rects) => rects.some((rect) => rect.top - rects[0].top > rect.height / 2);
    return [...textNode.data.matchAll(WORD_PATTERN)].filter((match) => spansLines(listMatchRects(textNode, match))).map(([word]) => word);
  }

  function checkTextNode(textNode) {
    const textBox = measureText(textNode);
    const boundsFault = AXES.map((axis) => findBoundsFault(textNode, textBox, axis)).find(Boolean);
    const findings = listBrokenWords(textNode).map((word) => ({ fault: "breaks in the middle", text: word }));
    if (boundsFault) findings.push({ fault: boundsFault, text: textNode.data.slice(0, MAX_REPORTED_LENGTH) });
    return findings;
  }

  // A field's text has no Range. The value of a single-line field scrolls, but its placeholder does not.
  function isFieldClipped(field) {
    if (field.tagName === "TEXTAREA") return field.scrollHeight > field.clientHeight + TOLERANCE;
    if (field.value !== "") return false;
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(field);
    const canvasContext = document.createElement("canvas").getContext("2d");
    canvasContext.font = `${fontSize} ${fontFamily}`;
    return canvasContext.measureText(field.placeholder).width > field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight) + TOLERANCE;
  }

  const textNodes = [...document.body.querySelectorAll(":not(textarea)")]
    .filter(isRendered)
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== "");
  const clippedFields = [...document.body.querySelectorAll("input, textarea")].filter(isRendered).filter(isFieldClipped);

  return [
    ...textNodes.flatMap(checkTextNode),
    ...clippedFields.map((field) => ({ fault: "is clipped", text: (field.value || field.placeholder).slice(0, MAX_REPORTED_LENGTH) })),
  ];
}
