// Function discovery does not inherit this variable from the emulator's environment.
process.env.METADATA_SERVER_DETECTION = 'none';
