import type {ReactElement} from 'react';
import {TEST_LOGINS} from '../../data/testLogins';

interface Props {
  userId: string | undefined;
  onSelect: (userId: string) => void;
}

export function TestLoginList({userId, onSelect}: Props): ReactElement {
  return (
    <section>
      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({id, phone, description}) => (
        <button
          key={id}
          className="row"
          aria-pressed={id === userId}
          onClick={() => onSelect(id)}>
          {description}
          <small>{phone.replace('+20', '0')}</small>
        </button>
      ))}
    </section>
  );
}
