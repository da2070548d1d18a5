const { createServer } = require("node:http");
const path = require("node:path");
const handleRequest = require("serve-handler");

const PREVIEW_DIRECTORY = path.join(__dirname, "../../../dev/dist");
const port = Number(process.argv[2]);

createServer((request, response) => handleRequest(request, response, { public: PREVIEW_DIRECTORY })).listen(port, "127.0.0.1");
