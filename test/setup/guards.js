import { format } from "node:util";

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];

// @react-navigation/stack prints this once.
const LIBRARY_WARNING = "InteractionManager has been deprecated";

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
  const messages = violations.splice(0).filter((message) => !message.includes(LIBRARY_WARNING));
  if (messages.length > 0) throw new Error(messages.join("\n"));
});
