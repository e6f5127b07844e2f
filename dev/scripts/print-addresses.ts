import { networkInterfaces } from 'node:os';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;

console.log(`
Ebbwise
  In a browser  http://localhost:8081
  On a phone    join this computer's Wi-Fi and open exp://${lanAddress ?? '<its IP address>'}:8081 in Expo Go (SDK 57)
`);
