import { installNativeModule } from './installNativeModule';

/** A dialog stays open unless a test gives `open` a result. */
function installDialogModule(name: string) {
  return installNativeModule(name, {
    open: () => new Promise(() => {}),
    dismiss: async () => true,
  });
}

export const dialogModules = {
  date: installDialogModule('RNCDatePicker'),
  time: installDialogModule('RNCTimePicker'),
};

// The library looks these up on import, although the app does not use them.
installDialogModule('RNCMaterialDatePicker');
installDialogModule('RNCMaterialTimePicker');
