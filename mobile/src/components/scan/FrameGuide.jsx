import { corners } from '../../theme/index.js';
import { Stack } from '../index.js';

const PASSPORT_PAGE = 125 / 88;

/** The outline of a document's page, with its machine-readable lines marked at the foot. */
export function FrameGuide() {
  return (
    <Stack
      aria-hidden
      position="relative"
      width="90%"
      aspectRatio={PASSPORT_PAGE}
      justifyContent="flex-end"
      padding={8}
      borderWidth={3}
      borderColor="on-hero"
      borderRadius={corners.control}>
      <Stack
        height="26%"
        borderWidth={2}
        borderStyle="dashed"
        borderColor="action"
        borderRadius={10}
      />
    </Stack>
  );
}
