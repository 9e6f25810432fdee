// The encoder reads this browser global as it loads. It uses it only for pictures, which are never printed.
Reflect.set(globalThis, 'ImageData', Reflect.get(globalThis, 'ImageData') ?? class {});

export {};
