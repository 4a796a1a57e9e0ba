/** Writes a handled failure to the device log. Nothing leaves the phone. */
export function logError(message, error) {
  console.warn(`${message}: ${error.message}`);
}
