import { format } from "node:util";

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];

// @react-navigation/stack prints the first. @gorhom/bottom-sheet prints the second, because Jest has no native views.
const LIBRARY_WARNING_PATTERN = /InteractionManager has been deprecated|Couldn't find the scrollable node handle/;

// Violations are collected instead of thrown, so that a catch block in the app cannot hide one.
const violations = [];

for (const name of NETWORK_GLOBALS) {
  globalThis[name] = function recordNetworkUse() {
    violations.push(`Network use: ${name}`);
  };
}

for (const level of ["warn", "error"]) {
  console[level] = (...parameters) => violations.push(`console.${level}: ${format(...parameters)}`);
}

afterEach(() => {
  const messages = violations.splice(0).filter((message) => !LIBRARY_WARNING_PATTERN.test(message));
  if (messages.length > 0) throw new Error(messages.join("\n"));
});
