import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { getPort, LOOPBACK_HOST } from '@/dev/backend/addresses';
import type { TlsCredentials } from '@/dev/backend/tlsCertificate';
import { MAILBOX_PASSWORD } from '@/dev/simulators/mail/mailSimulatorClient';

import { waitUntil } from '../waitUntil';

const FIRST_PORT_OFFSET = 20;

let serverCount = 0;

/** Dovecot refuses to serve mail as root, so root runs it as "nobody". */
function getServerUser() {
  const name = userInfo().uid === 0 ? 'nobody' : userInfo().username;
  const readId = (flag: string) => execFileSync('id', [flag, name], { encoding: 'utf8' }).trim();
  return { name, groupName: readId('-gn'), uid: Number(readId('-u')), gid: Number(readId('-g')) };
}

/** Fixed ports between those of the backend and of the call tests. Any process can take an ephemeral one. */
function allocatePorts() {
  const firstPort = getPort('app') + FIRST_PORT_OFFSET + 2 * serverCount;
  serverCount += 1;
  return { tls: firstPort, starttls: firstPort + 1 };
}

function createConfig({ directory, user, ports, hasTls }) {
  return `
    base_dir = ${directory}/run
    state_dir = ${directory}/state
    log_path = ${directory}/dovecot.log
    listen = ${LOOPBACK_HOST}
    protocols = imap
    default_internal_user = ${user.name}
    default_internal_group = ${user.groupName}
    default_login_user = ${user.name}
    first_valid_uid = 1
    auth_failure_delay = 0
    ${hasTls ? `ssl_cert = <${directory}/cert\nssl_key = <${directory}/key` : 'ssl = no'}
    mail_location = maildir:~
    passdb {
      driver = static
      args = password=${MAILBOX_PASSWORD}
    }
    userdb {
      driver = static
      args = uid=${user.uid} gid=${user.gid} home=${directory}/mail/%u
    }
    namespace inbox {
      inbox = yes
      prefix = INBOX.
      mailbox "Gesendete Objekte" {
        special_use = \\Sent
        auto = create
      }
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${ports.starttls}
      }
      inet_listener imaps {
        port = ${hasTls ? ports.tls : 0}
      }
    }
  `;
}

/** Starts a private Dovecot that has a mailbox for any user name. Without `credentials` it has no TLS. */
export async function startDovecot(credentials: TlsCredentials | null) {
  const user = getServerUser();
  const ports = allocatePorts();
  const directory = await mkdtemp(path.join(tmpdir(), 'tresen-dovecot-'));
  const config = createConfig({ directory, user, ports, hasTls: credentials !== null });
  await chown(directory, user.uid, user.gid);
  for (const [fileName, content] of Object.entries({ ...credentials, config })) {
    await writeFile(path.join(directory, fileName), content);
    await chown(path.join(directory, fileName), user.uid, user.gid);
  }

  const server = spawn('dovecot', ['-F', '-c', path.join(directory, 'config')], {
    cwd: directory,
    uid: user.uid,
    gid: user.gid,
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: 'inherit',
  });
  await once(server, 'spawn');
  await waitUntil(async () => {
    const socket = connect(ports.starttls, LOOPBACK_HOST);
    await once(socket, 'data').finally(() => socket.destroy());
  });

  return {
    ports,
    /** Dovecot answers the loss of its index files with a new UIDVALIDITY. */
    async deleteIndexFiles(username: string) {
      const maildir = path.join(directory, 'mail', username);
      const fileNames = (await readdir(maildir)).filter((name) =>
        /^dovecot(\.|-uidlist)/.test(name),
      );
      await Promise.all(fileNames.map((name) => rm(path.join(maildir, name), { force: true })));
    },
    async stop() {
      server.kill();
      await once(server, 'exit');
      await rm(directory, { recursive: true, maxRetries: 5 });
    },
  };
}

export type Dovecot = Awaited<ReturnType<typeof startDovecot>>;
