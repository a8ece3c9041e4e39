from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

# The scripted server is shared by the examples of one test, which only append to its calls.
seeded = settings(
    database=None,
    deadline=None,
    derandomize=True,
    max_examples=30,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

NAMES = ["Jamie", "Riley", "Ann", "Mary Ann", "Will", "May", "José", "민수", "さくら", "Олег"]

names = st.sampled_from(NAMES)
name_pairs = st.lists(names, min_size=2, max_size=2, unique=True)
free_text = st.text(st.characters(codec="utf-8"), min_size=1, max_size=60)
_fragments = st.sampled_from(
    [*NAMES, "will", "forgot", "the pan.", "[PARTY_1]", "party_2", "${name_a}", '"}', "\n"]
)
statements = st.lists(_fragments | free_text, min_size=1, max_size=10).map(" ".join)
notes = st.none() | free_text
