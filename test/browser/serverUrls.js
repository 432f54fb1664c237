const DEV_PORT = Number(process.env.VARDE_TEST_PORT ?? 8191);

module.exports = {
  DEV_URL: `http://localhost:${DEV_PORT}`,
  DEMO_URL: `http://localhost:${DEV_PORT + 1}`,
};
