import express from 'express';

// Any body but an upload is read as JSON, so that one sent under the wrong type is not ignored.
const isJson = (req) => !req.is(['image/*', 'multipart/*', 'application/octet-stream']);

export const jsonBody = [
  express.json({ limit: '1mb', type: isJson }),
  (req, res, next) => {
    req.body ??= {};
    next();
  },
];
