const { spawn } = require('node:child_process');
const { once } = require('node:events');
const http = require('node:http');
const { join } = require('node:path');
const { json } = require('node:stream/consumers');

const WEB_BUILD = join(__dirname, '../../../app/dist/web');

exports.smallFeed = require('./feed').smallFeed;

/** Starts the stand-in in a process of its own. `web` is true, or the folder of a web build. */
exports.startStandIn = async ({ web = false, port = 0 } = {}) => {
  const WEB_DIR = web === true ? process.env.WEB_DIR || WEB_BUILD : web || '';
  const child = spawn(process.execPath, [join(__dirname, 'launch.mjs')], {
    env: { ...process.env, WEB_DIR, PORT: String(port) },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.once('data', line => resolve(String(line).trim()));
    exited.then(() => reject(new Error('The stand-in did not start.')));
  });

  // Through node:http, because the app's test environments replace fetch.
  async function order(name, argument = null) {
    const request = http.request(`${url}/stand-in/${name}`, { method: 'POST', agent: false });
    const [response] = await once(request.end(JSON.stringify(argument)), 'response');
    const { result, error } = await json(response);
    if (error) throw new Error(error);
    return result;
  }

  return {
    url,
    /** Back to the small feed, fresh accounts and good behaviour. */
    reset: () => order('reset'),
    /** Publishes at once, and returns the feed as apps get it. Any still's file name works. */
    publish: feed => order('publish', feed),
    /**
     * `mode` is fail (500), slow (`delayMs`), refuse (`status`, `code`), offline (the connection is
     * cut), loseAnswer (cut after the work is done) or normal. `path` and `method` narrow it.
     */
    behave: (mode, details) => order('behave', { mode, ...details }),
    /** Such as "GET /programme", since the last reset. */
    requests: () => order('requests'),
    /** Writes a file for `run`, and returns its path. */
    file: (name, content) => order('file', { name, content }),
    /** Runs the `festival` command, and returns `{code, output}`. */
    run: (...args) => order('run', args),
    dataDir: () => order('dataDir'),
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
};
