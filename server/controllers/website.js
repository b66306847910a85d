import {
  previewWebsite,
  publishWebsite,
  saveWebsite,
  unpublishWebsite,
  websiteOf,
} from '../services/websites.js';

const withEdits = (service) => async (req, res) => {
  res.json(await service(req.ownerId, req.body));
};

export const postWebsite = withEdits(saveWebsite);
export const postPublish = withEdits(publishWebsite);
export const postUnpublish = withEdits(unpublishWebsite);
export const postPreview = withEdits(previewWebsite);

export async function getWebsite(req, res) {
  res.json(await websiteOf(req.account));
}
