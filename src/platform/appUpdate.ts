// The app stores update the phone app. The desktop implementation is in appUpdate.web.ts.

export function waitForUpdate(): Promise<void> {
  return new Promise(() => {});
}

export async function applyUpdate(): Promise<void> {}
