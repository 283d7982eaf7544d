import account from './account.json';
import app from './app.json';
import backup from './backup.json';
import server from './server.json';
import share from './share.json';
import system from './system.json';

export default {
  ...account,
  ...app,
  ...backup,
  ...server,
  ...share,
  ...system,
};
