const INPUT_ATTRIBUTES = {
  camera: { accept: 'image/*', capture: 'environment' },
  library: { accept: 'image/*', multiple: true },
  pdf: { accept: 'application/pdf' },
};

function openFileInput(source) {
  const input = Object.assign(document.createElement('input'), INPUT_ATTRIBUTES[source]);
  Object.assign(input, { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserPickers({ fileSystem, crypto }) {
  let cameraPermission = 'granted';

  async function storeBlob(name, blob) {
    const uri = fileSystem.getTemporaryUri(crypto.createId());
    await fileSystem.setBlob(uri, blob);
    return { uri, name };
  }

  return {
    async pickFiles(source) {
      const files = await openFileInput(source);
      return Promise.all(files.map((file) => storeBlob(file.name, file)));
    },
    takePendingFiles: async () => [],
    isCameraDenied: async () => cameraPermission === 'denied',
    createPickedFile: ({ name = null, bytes }) => storeBlob(name, new Blob([bytes])),
    setCameraPermission(permission) {
      cameraPermission = permission;
    },
  };
}
