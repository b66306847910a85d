import Constants from 'expo-constants';

// The SDK's other integrations gather breadcrumbs, requests, console lines and device data.
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'RewriteFrames', 'Dedupe'];

const APP_SCRIPT = /^app:\/\/\/[\w.-]+\.(js|bundle|jsbundle)$/;

let reporter = null;

/** The SDK can take a line of the message for a frame, so only those in the app's script are kept. */
const codeFrames = (frames = []) =>
  frames
    .filter(({ filename }) => APP_SCRIPT.test(filename))
    .map(({ filename, function: name, lineno, colno }) => ({
      filename,
      function: name,
      lineno,
      colno,
    }));

/** Builds the report from what is known to be safe. An error's message may quote a passport. */
function withoutPersonalData({ event_id, timestamp, platform, release, exception }) {
  if (!exception?.values) return null;
  const values = exception.values.map(({ type, mechanism, stacktrace }) => ({
    type,
    value: 'The message stays on the device',
    mechanism: { type: mechanism?.type ?? 'generic', handled: false },
    stacktrace: { frames: codeFrames(stacktrace?.frames) },
  }));
  return { event_id, timestamp, platform, release, level: 'error', exception: { values } };
}

/** Sends unhandled errors to `dsn` from now on; null stops that. Without one, Sentry never loads. */
export async function reportCrashesTo(dsn) {
  if (!dsn && !reporter) return;
  reporter ??= import('@sentry/react-native');
  (await reporter).init({
    dsn: dsn ?? undefined,
    enabled: Boolean(dsn),
    release: `rentals@${Constants.expoConfig?.version}`,
    // The native SDKs send reports of their own, which `beforeSend` never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    integrations: (all) => all.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: withoutPersonalData,
  });
}

export async function reportCrash(error) {
  (await reporter)?.captureException(error);
}
