// Imported before each test file, so that the environment is set before src/ reads it.
import './testServer.js';
