import {useRef, useState, type ReactElement} from 'react';
import {createAppUrl, type PreviewControls} from '../previewControls';
import {BackendControls} from './BackendControls';
import {DeviceControls} from './DeviceControls';
import {SystemBanner} from './SystemBanner';
import {TestLoginList} from './TestLoginList';

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();
  const [userId, setUserId] = useState<string>();

  function connectToApp(): void {
    const appControls = frameRef.current?.contentWindow?.previewControls;
    appControls?.auth.onAuthStateChanged(user => setUserId(user?.uid));
    setControls(appControls);
  }

  function restartAppAs(selectedUserId: string): void {
    frameRef.current?.contentWindow?.location.replace(
      createAppUrl({userId: selectedUserId}),
    );
  }

  return (
    <>
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Bikam"
          src="/app.html"
          onLoad={connectToApp}
        />
        {controls && <SystemBanner controls={controls} />}
      </div>
      <aside aria-label="Dev panel">
        <h1>Bikam preview</h1>
        <TestLoginList userId={userId} onSelect={restartAppAs} />
        <BackendControls userId={userId} />
        {controls && <DeviceControls controls={controls} />}
      </aside>
    </>
  );
}
