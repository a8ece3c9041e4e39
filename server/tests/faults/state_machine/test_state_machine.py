"""Random sequences of actions, on real commits. The app runs in process, so the clock can move."""

import asyncio
import itertools

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from tests.faults.state_machine.scenario import JUDGE_OUTPUTS, Scenario

CASE_ACTIONS = ["reply", "withdraw", "retry", "remind", "reconcile", "report", "read"]
CASE_OFFSETS = st.integers(0, 3)  # From the newest case.
USER_INDEXES = st.integers(0, 2)
MODES = st.sampled_from(["remote", "onePhone"])
JUDGE_OUTPUT_NAMES = st.sampled_from(list(JUDGE_OUTPUTS))
SETTINGS = settings(
    max_examples=15,
    stateful_step_count=15,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)


class CaseMachine(RuleBasedStateMachine):
    """Hypothesis is synchronous, so the rules run in a thread and submit to the test's loop."""

    def __init__(self, scenario, loop):
        super().__init__()
        self.scenario = scenario
        self.loop = loop

    def run_step(self, coroutine):
        asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def get_user(self, index):
        return self.scenario.users[index]

    @initialize()
    def start_with_a_judged_a_failed_and_an_open_case(self):
        self.run_step(self.scenario.reset())
        for output_name in ["scored", "malformed"]:
            self.file_case(0, "remote")
            self.try_action(1, "reply", case_offset=0)
            self.run_judge(output_name)
        self.file_case(1, "remote")

    @rule(index=USER_INDEXES, mode=MODES)
    def file_case(self, index, mode):
        self.run_step(self.scenario.file_case(self.get_user(index), mode=mode))

    @rule(
        indexes=st.permutations([0, 1, 2]),
        actions=st.permutations(CASE_ACTIONS),
        case_offset=CASE_OFFSETS,
    )
    def try_each_action_as_each_user(self, indexes, actions, case_offset):
        for action, index in itertools.product(actions, indexes):
            self.try_action(index, action, case_offset)

    @rule(
        index=USER_INDEXES,
        action=st.sampled_from(CASE_ACTIONS),
        case_offset=CASE_OFFSETS,
    )
    def try_action(self, index, action, case_offset):
        cases = self.scenario.cases
        case = cases[-1 - case_offset % len(cases)]
        self.run_step(self.scenario.act_on_case(self.get_user(index), case, action))

    @rule(index=USER_INDEXES)
    def remove_finished_cases(self, index):
        for case in self.scenario.cases:
            self.run_step(self.scenario.act_on_case(self.get_user(index), case, "remove"))

    @rule(output_name=JUDGE_OUTPUT_NAMES)
    def run_judge(self, output_name):
        self.run_step(self.scenario.run_judge(output_name))

    @rule(index=USER_INDEXES, inviter_index=USER_INDEXES)
    def link(self, index, inviter_index):
        self.run_step(self.scenario.link(self.get_user(index), self.get_user(inviter_index)))

    @rule(index=USER_INDEXES, is_deletion=st.booleans())
    def leave_couple(self, index, is_deletion):
        leave = self.scenario.replace_account if is_deletion else self.scenario.unlink
        self.run_step(leave(self.get_user(index)))

    @rule(index=USER_INDEXES, is_purchase=st.booleans(), count=st.integers(1, 6))
    def gain_energy(self, index, is_purchase, count):
        gain = self.scenario.buy_coffee if is_purchase else self.scenario.claim_ad
        for _ in range(count):
            self.run_step(gain(self.get_user(index)))

    @rule(hours=st.sampled_from([1, 13, 24, 7 * 24]), has_maintenance=st.booleans())
    def advance_clock(self, hours, has_maintenance):
        self.run_step(self.scenario.advance_clock(hours=hours))
        if has_maintenance:
            self.run_step(self.scenario.run_maintenance())

    @invariant()
    def check_secrecy_and_energy(self):
        self.run_step(self.scenario.assert_invariants())


async def test_secrecy_and_energy_rules_hold_after_every_step(context, sign_up, judge_queued_cases):
    scenario = Scenario(context=context, sign_up=sign_up, judge_queued_cases=judge_queued_cases)
    loop = asyncio.get_running_loop()

    @seed(1)
    def create_machine():
        return CaseMachine(scenario, loop)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
