import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { missingForStart } from '@scorer/core/session/decide/setup';
import { activePlayers } from '@scorer/core/session/state';
import { useEffect, useState } from 'react';
import { ConnectionBanners } from '../../components/session/ConnectionBanners';
import { useTabsProps } from '../../components/setup/useTabsProps';
import { SaveDialog } from '../../components/teacher/SaveDialog';
import { Banner, Problem } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { Row } from '../../components/ui/Stack';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { TO_HOME, toBoard } from '../../navigation/moves';
import { draftsAreValid, leaveOptionForm, useOptionForm } from '../../stores/options.store';
import { explain } from '../../stores/outcome';
import { useStateBetweenTaps } from '../../stores/session.store';
import { startSession } from '../../stores/teacher.actions';
import { plural } from '../../text/format';
import { MODE_TEXT } from '../../text/labels';
import { CourtsTab } from './CourtsTab';
import { OptionsTab } from './OptionsTab';
import { PlayersTab } from './PlayersTab';
import { PoolsTab } from './PoolsTab';

const Tabs = createBottomTabNavigator();

export function SetupScreen({ navigation }) {
  const state = useStateBetweenTaps();
  const optionsValid = useOptionForm(draftsAreValid);
  const [tried, setTried] = useState(false);
  const { run, problem } = useAction();
  const [dialog, open] = useDialog();
  useEffect(() => leaveOptionForm, []);

  const { session } = state;
  const started = session.status !== 'setup';
  const missing = [
    ...missingForStart(state).map(explain),
    ...(optionsValid ? [] : ['Correct the marked fields in Options']),
  ];

  function start() {
    setTried(true);
    if (missing.length === 0) run(startSession);
  }

  const tabsProps = useTabsProps();
  const pills = [
    plural(activePlayers(state).length, 'player'),
    plural(state.plan.length, 'court'),
    MODE_TEXT[session.mode].label,
  ];
  return (
    <Screen>
      <Header
        label="Session Setup"
        title={session.name}
        back={started ? toBoard(navigation) : TO_HOME}
        pills={pills.map((label) => (
          <Pill key={label} label={label} />
        ))}
      >
        <Row style={{ flexGrow: 1 }}>
          <Button grow kind="onNavy" label="Tutorial" onPress={() => navigation.navigate('Tutorial')} />
          {!started && <Button grow kind="onNavy" label="Save" onPress={() => open(SaveDialog)} />}
          {!started && <Button grow kind="primary" label="Start session" onPress={start} />}
        </Row>
      </Header>
      <ConnectionBanners />
      {tried && missing.length > 0 && <Banner tone="warning" title="Not ready to start" detail={missing.join('\n')} />}
      <Problem message={problem} />
      <Tabs.Navigator {...tabsProps}>
        <Tabs.Screen name="Players" component={PlayersTab} />
        <Tabs.Screen name="Pools" component={PoolsTab} />
        <Tabs.Screen name="Courts" component={CourtsTab} />
        <Tabs.Screen name="Options" component={OptionsTab} />
      </Tabs.Navigator>
      {dialog}
    </Screen>
  );
}
