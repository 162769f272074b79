// firebase-functions writes a debug line for every call, which would bury the emulator's other output.
console.debug = () => {};
