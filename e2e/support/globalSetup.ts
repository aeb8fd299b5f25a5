import { buildPreview, startStack } from './stack';

/** Tests that leave the server's clock alone share one stack. */
export default async function setUpSharedStack() {
  await buildPreview();
  const { url, stop } = await startStack();
  process.env.PREVIEW_URL = url;
  return stop;
}
