import type { DeviceServices } from '../../platform/DeviceServices';

export interface SystemDialogTracker {
  /** The device, with each call that opens a system dialog counted. */
  trackedServices: DeviceServices;
  isSystemDialogOpen: () => boolean;
}

/** On Android a picker, share sheet or prompt sends the app to the background, which must not lock it. */
export function trackSystemDialogs(device: DeviceServices): SystemDialogTracker {
  let openDialogCount = 0;

  async function trackDialog(closedPromise: unknown): Promise<unknown> {
    openDialogCount += 1;
    try {
      return await closedPromise;
    } finally {
      openDialogCount -= 1;
    }
  }

  function trackMethods<Capability extends object>(
    capability: Capability,
    methodNames: (keyof Capability)[],
  ): Capability {
    return new Proxy(capability, {
      get(target, name) {
        const member = target[name as keyof Capability];
        if (typeof member !== 'function' || !methodNames.includes(name as keyof Capability)) return member;
        return (...parameters: unknown[]) => trackDialog(member.apply(target, parameters));
      },
    });
  }

  return {
    isSystemDialogOpen: () => openDialogCount > 0,
    trackedServices: {
      ...device,
      authenticator: trackMethods(device.authenticator, ['authenticateOwner']),
      filePicker: trackMethods(device.filePicker, ['pickDocument', 'pickBackupFiles', 'saveToDirectory']),
      photoSource: trackMethods(device.photoSource, ['takePhoto', 'pickPhotos']),
      scheduler: trackMethods(device.scheduler, ['requestPermission', 'requestExactAlarms']),
      shareSheet: trackMethods(device.shareSheet, ['shareFile']),
    },
  };
}
