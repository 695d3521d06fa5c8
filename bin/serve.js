#!/usr/bin/env node
// Serves the web export on this computer alone.
const { createServer } = require('node:http');
const path = require('node:path');
const { parseArgs } = require('node:util');

const sirv = require('sirv');

// A browser keeps saved problems by address, so the default port never changes.
const { port } = parseArgs({ options: { port: { type: 'string', default: '4173' } } }).values;

const server = createServer(sirv(path.join(__dirname, '..', 'dist'), { dev: true }));
server.on('error', (error) => {
  console.error(`${error.message}. Choose another port with --port.`);
  process.exitCode = 1;
});
server.listen(Number(port), '127.0.0.1', () => {
  console.log(`Economics Problem Solver: http://127.0.0.1:${server.address().port}/`);
});
