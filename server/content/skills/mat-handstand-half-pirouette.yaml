name: Handstand half pirouette
japaneseName: 倒立ひねり
japaneseReading: とうりつひねり
taskGroup: handstands
position: 5
stage: secondary
preparatorySkillIds: [mat-handstand]
explanation: >-
  This is a handstand that turns to face the other way in two hand steps. Get completely straight
  first, since a straight pole spins more easily than a bent one. Lean a little onto one arm and
  push tall through that shoulder. Your other hand goes light, so step it forward and round. That
  is a quarter of a turn. Now lean onto that hand and bring the first one round beside it. Your
  hips and toes turn with your shoulders. Steady yourself, then step down.
keyPoints:
  - text: Reach a straight handstand before any turning.
    keyframe: straight line
  - text: Move your weight onto one tall arm.
    keyframe: weight shift
  - text: Step your free hand forward and round it.
    keyframe: quarter turn
  - text: Bring your first hand round to complete the half turn.
    keyframe: half turn
  - text: Find your balance, then lower one leg.
    keyframe: step down
feelCues: ['Lean, step, step', A pencil twirling on its point, Toes stay on one spot]
commonMistakes:
  - symptom: You twist during the kick and fall out sideways.
    correction: Wait for your feet to meet overhead before a hand moves.
    remedialSkillId: mat-handstand
  - symptom: Your stepping hand feels glued down.
    correction: Push the other shoulder taller until that hand has no weight on it.
    remedialSkillId: mat-wall-walk
safetyNote: >-
  You could come down in any direction, so have mats and empty space all round, with your coach
  ready at your hips.
requiresInstructor: true
quiz:
  - prompt: When does the turn begin?
    options: [During the kick, Once you are straight, As your first hand touches]
    correctIndex: 1
    reason: Turning too early swings your legs out to the side.
  - prompt: How do you free one hand?
    options: [Lean on the other arm, Hop off both hands, Bend both of your elbows]
    correctIndex: 0
    reason: A hand can only step when it carries no weight.
  - prompt: How many hand steps make the half turn?
    options: [One, Six, Two]
    correctIndex: 2
    reason: Each step takes you a quarter of the way round.
  - prompt: What do your hips do?
    options: [Stay facing the front, Fold forward, Turn with you]
    correctIndex: 2
    reason: Hips that lag behind twist you off balance.
  - prompt: Which way do you face when you stand up?
    options: [Back towards your start, The same way as before, Towards the side of the mat]
    correctIndex: 0
    reason: Half a turn leaves you looking at where you came from.
