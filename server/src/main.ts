import { startCreditServer } from '.';

async function main(): Promise<void> {
  const { url, isStandIn, close } = await startCreditServer(process.env);
  const answers = isStandIn ? 'sample answers, since no model is set' : 'the configured model';
  console.log(`The assistant's server is at ${url} with ${answers}.`);
  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await close();
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`The assistant's server cannot run. ${error.message || error.code}`);
  process.exit(1);
});
