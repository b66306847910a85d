import fs from 'node:fs';
import path from 'node:path';
import express from 'express';
import { webAppDir } from '../paths.js';

const COMPRESSED_SUFFIXES = { br: '.br', gzip: '.gz' };
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

function setCaching(response, file) {
  const isHashed = HASHED_NAME.test(path.basename(file));
  response.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the app's browser build. Any address that is not a file opens the app, which routes it. */
export function webApp(folder = webAppDir) {
  const files = express.static(folder, { setHeaders: setCaching, redirect: false });

  const exists = (urlPath) => !urlPath.includes('..') && fs.existsSync(folder + urlPath);

  function preferCompressed(request, response, next) {
    const encoding = Object.keys(COMPRESSED_SUFFIXES).find((name) =>
      request.acceptsEncodings(name),
    );
    const twin = request.path + COMPRESSED_SUFFIXES[encoding];
    response.vary('Accept-Encoding');
    if (encoding && HASHED_NAME.test(twin) && exists(twin)) {
      response.type(path.extname(request.path)).set('Content-Encoding', encoding);
      request.url = twin;
    }
    next();
  }

  function openApp(request, response, next) {
    if (path.extname(request.path) || /^\/api(\/|$)/.test(request.path)) return next();
    setCaching(response, 'index.html');
    response.sendFile('index.html', { root: folder, cacheControl: false }, (error) => {
      if (!error || response.headersSent) return;
      response.status(404).type('text').send('The browser app is not built. Run: npm start\n');
    });
  }

  return express.Router().get(/.*/, preferCompressed, files, openApp);
}
