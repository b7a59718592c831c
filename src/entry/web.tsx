import { SOCKET_PATH } from '../platforms/shared/hostProtocol';
import { linkToHost } from '../platforms/web/hostLink';

const link = linkToHost(new WebSocket(`ws://${location.host}${SOCKET_PATH}`));
void link.host.launch();
