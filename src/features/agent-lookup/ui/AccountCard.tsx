import type {ReactElement} from 'react';
import type {User} from '@domain/user';
import {getDriverProfileRef} from '@/entities/driver/api/driverQueries';
import {DriverApproval} from '@/entities/driver/ui/DriverApproval';
import {UserRow} from '@/entities/user/ui/UserRow';
import {CustomerWalletRow} from '@/entities/wallet/ui/CustomerWalletRow';
import {useFirestore} from '@/shared/api/collections';
import {useLiveDocument} from '@/shared/api/liveData';
import {Card} from '@/shared/ui/Card';
import {LiveSection} from '@/shared/ui/LiveContent';

export function AccountCard({user}: {user: User}): ReactElement {
  const firestore = useFirestore();
  const driverProfile = useLiveDocument(
    user.role === 'driver' ? getDriverProfileRef(firestore, user.id) : null,
  );

  return (
    <Card>
      <UserRow userId={user.id} />
      {user.role === 'customer' && <CustomerWalletRow customerId={user.id} />}
      {user.role === 'driver' && (
        <LiveSection source={driverProfile}>
          {profile => <DriverApproval profile={profile} />}
        </LiveSection>
      )}
    </Card>
  );
}
