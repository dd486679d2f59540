try {
  // Modules validate the environment when they load, so a static import would escape this handler.
  const { runProductionServer } = await import('./src/productionServer.js');
  await runProductionServer();
} catch (error) {
  console.error(`Cannot start the server. ${error.message}`);
  process.exit(1);
}
