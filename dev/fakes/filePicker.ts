import type { FilePicker } from '../../src/services/filePicker';

export function createFakeFilePicker(): FilePicker {
  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.onchange = () =>
          resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
        input.oncancel = () => resolve(null);
        input.click();
      }),
  };
}
