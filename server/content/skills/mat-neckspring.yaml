name: Neckspring
japaneseName: 首はね起き
japaneseReading: くびはねおき
taskGroup: springs
position: 1
stage: elementary-3-4
preparatorySkillIds:
  [mat-forward-roll, mat-candlestick, mat-wall-walk, mat-bridge, mat-neck-kip-to-bridge]
explanation: >-
  Begin like a slow forward roll, but leave your straight legs low behind you. You are now folded
  on your shoulders like a bent ruler, with your hands flat by your ears. Wait until your hips
  start to tip past your shoulders. Then whip your legs up and forward, and push the mat away until
  your arms are straight. When your legs stop in an arch, they pull the rest of you off the mat.
  Keep that arch until your feet land.
keyPoints:
  - text: Fold on your shoulders with straight legs kept low.
    keyframe: deep pike
  - text: When your hips tip over, whip your legs up and forward.
    keyframe: whip
  - text: Push hard with both hands.
    keyframe: push
  - text: Land with your tummy high and your arms last.
    keyframe: touchdown
feelCues: ['Wait, wait, ping', A ruler flicking straight, Tummy to the ceiling]
commonMistakes:
  - symptom: You shoot straight up and come down on your back.
    correction: Hold the fold longer, until you feel your hips begin to fall forward.
    remedialSkillId: mat-forward-roll
  - symptom: You sit up in the air and land sitting.
    correction: Look back towards your hands and keep your hips pushed up.
    remedialSkillId: mat-neck-kip-to-bridge
safetyNote: >-
  Your coach supports your back. Rest on your shoulders and hands, and stop at any neck pain. Your
  first landings will be lower than in the video, so bend your knees.
requiresInstructor: true
quiz:
  - prompt: What holds your weight in the fold?
    options: [The top of your head, Your elbows, Shoulders and hands]
    correctIndex: 2
    reason: Your shoulders and hands keep the load off your neck.
  - prompt: How are your legs before the whip?
    options: [Straight and low, Tucked in tight, Pointing at the ceiling]
    correctIndex: 0
    reason: Low legs have a long way to swing, so they gather speed.
  - prompt: When do you whip your legs?
    options: [As your hands land, As your hips tip over, Once your back is flat]
    correctIndex: 1
    reason: Tipping hips send the spring forward onto your feet.
  - prompt: What do your hands do in the spring?
    options: [Grab your knees, Push the mat, Go floppy]
    correctIndex: 1
    reason: The push lifts your head and shoulders clear.
  - prompt: What shape are you in the air?
    options: [An arch, A ball, A star]
    correctIndex: 0
    reason: An arch brings your feet down underneath you.
