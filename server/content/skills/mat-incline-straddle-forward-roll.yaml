name: Straddle forward roll down an incline
japaneseName: 易しい場での開脚前転
japaneseReading: やさしいばでのかいきゃくぜんてん
taskGroup: forward-rolls
position: 2
stage: elementary-3-4
preparatorySkillIds: [mat-forward-roll]
explanation: >-
  A slope lends you speed, so you have time to think about your legs. Squat at the top, place your
  hands on the slope and roll with long legs pressed together. Near the bottom, open them wide.
  Your heels land lower than your hips, which makes getting up much easier than on a flat mat. Put
  both hands between your thighs and press while the slope is still carrying you forward. You
  finish standing in a big star shape.
keyPoints:
  - text: Hold yourself on your arms and curl your head under.
    keyframe: back of head
  - text: Ride down the slope with long legs side by side.
    keyframe: legs together
  - text: Open wide as you near the bottom.
    keyframe: legs open
  - text: Press on the slope between your thighs and lean forward.
    keyframe: push
feelCues: [Ride the hill, 'Closed, closed, open!', The slope stands me up]
commonMistakes:
  - symptom: Your knees buckle when your heels land.
    correction: Stretch all the way to your toes before your legs come apart.
    remedialSkillId: mat-pike-rock-and-roll
  - symptom: You tumble down faster than you can control.
    correction: Start from a still squat and let your elbows bend slowly. The slope does the rest.
    remedialSkillId: mat-forward-roll
safetyNote: Have your coach check that the slope cannot slide and that there is mat under both heels.
requiresInstructor: true
quiz:
  - prompt: Why is standing up easier on a slope?
    options: [Your knees can bend, Your heels land lower, Your hands can rest]
    correctIndex: 1
    reason: With your feet below your hips, there is less lifting to do.
  - prompt: Where do your legs open?
    options: [Near the bottom, Before you tip over, Once you stand]
    correctIndex: 0
    reason: Legs that stay together until late keep your speed up.
  - prompt: Where do you press to get up?
    options: [Behind your back, On top of both your knees, Between your thighs]
    correctIndex: 2
    reason: Hands in the middle let your chest travel forward over them.
  - prompt: How do you begin at the top?
    options: [With a little jump, From a still squat, With a run]
    correctIndex: 1
    reason: The slope gives you all the speed you need.
  - prompt: When do you press with your hands?
    options: [After you have stopped, Before your legs open, While you are still moving]
    correctIndex: 2
    reason: Your press and your rolling speed work as a team.
