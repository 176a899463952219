import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/testLogins.js';
import { Button } from '../Button.jsx';
import { Section } from './Section.jsx';

function CopyableValue({ label, value }) {
  return (
    <li>
      <div className="row">
        <div>
          <p className="title">{value}</p>
          <p className="detail">{label}</p>
        </div>
        <Button
          label="Copy"
          aria-label={`Copy ${value}`}
          onClick={() => navigator.clipboard.writeText(value)}
        />
      </div>
    </li>
  );
}

export function TestLoginsSection() {
  return (
    <Section title="Test logins">
      <ul>
        {Object.values(TEST_LOGINS).map(({ email, displayName, description }) => (
          <CopyableValue key={email} label={`${displayName}, ${description}`} value={email} />
        ))}
        <CopyableValue label="Password of every login" value={TEST_PASSWORD} />
      </ul>
    </Section>
  );
}
