import { findTextOverflow } from "./support/findTextOverflow";
import { expect, test } from "./support/fixtures";

const TEXT = "Delete everything";
const ELLIPSIS_STYLE = "width: 60px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis";

async function findOverflowInHtml(page, html, interfaceTexts = []) {
  await page.setContent(`<body style="font: 16px/20px monospace">${html}</body>`);
  return page.evaluate(findTextOverflow, interfaceTexts);
}

const FAULTY_CASES = [
  { title: "text clipped at the side", style: "width: 60px; overflow: hidden", fault: "is clipped" },
  { title: "text clipped at the bottom", style: "width: 120px; height: 20px; overflow: hidden", fault: "is clipped" },
  { title: "text wider than its container", style: "width: 60px", fault: "leaves its container" },
  { title: "text taller than its container", style: "width: 120px; height: 20px", fault: "leaves its container" },
  { title: "text outside the viewport", style: "margin-left: 300px; width: 300px", fault: "leaves the viewport" },
  { title: "a broken word", style: "width: 70px; overflow-wrap: break-word", fault: "breaks in the middle", text: "everything" },
];

for (const { title, style, fault, text = TEXT } of FAULTY_CASES) {
  test(`reports ${title}`, async ({ page }) => {
    expect(await findOverflowInHtml(page, `<div style="${style}"><div>${TEXT}</div></div>`)).toEqual([{ fault, text }]);
  });
}

test("reports a clipped placeholder", async ({ page }) => {
  expect(await findOverflowInHtml(page, `<input style="width: 60px" placeholder="${TEXT}">`)).toEqual([{ fault: "is clipped", text: TEXT }]);
});

test("reports an ellipsis in an interface text", async ({ page }) => {
  expect(await findOverflowInHtml(page, `<div style="${ELLIPSIS_STYLE}">${TEXT}</div>`, [TEXT])).toEqual([{ fault: "is clipped", text: TEXT }]);
});

const VALID_CASES = [
  { title: "a break at a space", style: "width: 120px" },
  { title: "a break at a hyphen", style: "width: 80px", text: "All-or-nothing" },
  { title: "a horizontal scroller", style: "width: 60px; white-space: nowrap; overflow: auto hidden" },
  { title: "a vertical scroller", style: "width: 130px; height: 20px; overflow: hidden auto" },
  { title: "an ellipsis in a user's text", style: ELLIPSIS_STYLE },
];

for (const { title, style, text = TEXT } of VALID_CASES) {
  test(`accepts ${title}`, async ({ page }) => {
    expect(await findOverflowInHtml(page, `<div style="${style}">${text}</div>`)).toEqual([]);
  });
}
