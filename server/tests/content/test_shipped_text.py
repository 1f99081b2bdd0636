import re
from collections import defaultdict

from kotsu.skills.models import SkillKind
from tests.content.shipped import SKILLS, parametrize_skills

MIN_DISTINCTIVE_WORD_COUNT = 6
FULL_QUIZ_SKILL_IDS = {"mat-forward-roll", "mat-cartwheel", "vault-straddle", "bar-pullover"}


def list_sentences(skill):
    texts = [
        skill.explanation,
        skill.safety_note,
        *skill.key_points,
        *(mistake[key] for mistake in skill.common_mistakes for key in ["symptom", "correction"]),
        *(question["reason"] for question in skill.quiz),
    ]
    return [
        " ".join(re.findall(r"[\w']+", sentence.lower()))
        for text in texts
        for sentence in re.split(r"[.!?]", text)
    ]


def score_length_guess(question, select_length):
    """Return the chance of a correct answer from an option with the selected length."""
    lengths = [len(option) for option in question["options"]]
    length = select_length(lengths)
    return (lengths[question["correct_index"]] == length) / lengths.count(length)


def score_guessing_strategies(questions):
    scores = defaultdict(float)
    for question in questions:
        scores[f"index {question['correct_index']}"] += 1
        scores["longest"] += score_length_guess(question, max)
        scores["shortest"] += score_length_guess(question, min)
    return {strategy: round(score / len(questions), 3) for strategy, score in scores.items()}


@parametrize_skills
def test_explanation_has_50_to_110_words(skill):
    assert 50 <= len(skill.explanation.split()) <= 110


@parametrize_skills
def test_key_points_are_in_movement_order(skill):
    times_sec = skill.clip["key_point_times_sec"]

    assert times_sec == sorted(set(times_sec))


@parametrize_skills
def test_quiz_cannot_be_passed_by_position_or_length(skill):
    scores = score_guessing_strategies(skill.quiz)

    assert max(scores.values()) <= 0.6, scores


def test_no_guessing_strategy_works_across_the_library():
    scores = score_guessing_strategies([question for skill in SKILLS for question in skill.quiz])

    assert max(scores.values()) <= 0.45, scores


def test_skills_have_a_common_mistake_and_five_questions():
    incomplete_ids = [
        skill.id
        for skill in SKILLS
        if skill.kind is SkillKind.SKILL and (not skill.common_mistakes or len(skill.quiz) < 5)
    ]

    assert incomplete_ids == []


def test_core_skills_have_ten_questions():
    assert {skill.id for skill in SKILLS if len(skill.quiz) == 10} >= FULL_QUIZ_SKILL_IDS


def test_no_sentence_appears_in_two_entries():
    ids_by_sentence = defaultdict(set)
    for skill in SKILLS:
        for sentence in list_sentences(skill):
            if len(sentence.split()) >= MIN_DISTINCTIVE_WORD_COUNT:
                ids_by_sentence[sentence].add(skill.id)

    assert {sentence: ids for sentence, ids in ids_by_sentence.items() if len(ids) > 1} == {}
