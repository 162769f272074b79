// Without this setting, Google's auth library probes for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
