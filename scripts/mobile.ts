import { expoOptions, runTool } from './lib/tools';

if (!process.env.KITCHEN_SERVER_URL) {
  console.log('The app will use the server on this computer, port 8080. Run it with `npm start`.');
}
runTool('expo', ['start', ...process.argv.slice(2)], expoOptions());
