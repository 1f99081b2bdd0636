name: Forward roll from feet on a box
japaneseName: 台に足を置いた前転
japaneseReading: だいにあしをおいたぜんてん
taskGroup: support-and-inversion-drills
position: 14
stage: elementary-5-6
preparatorySkillIds: [mat-simple-forward-roll, mat-wall-walk]
explanation: >-
  Rolling out of a handstand means coming down from high up, and a box lets you practise just that
  part. Put your feet on the box and your hands on the mat. Walk your hands in until your hips are
  above your shoulders. Now bend your arms slowly, like a lift going down, and look at your tummy.
  The back of your head brushes the mat as your feet leave the box. Stay round, pull your heels in
  and let the extra speed bring you up to stand.
keyPoints:
  - text: With your feet on the box, lift your hips over your shoulders.
    keyframe: hips high
  - text: Bend your arms slowly and start to tuck your chin.
    keyframe: arms bend
  - text: Touch down lightly with the back of your head.
    keyframe: back of head
  - text: Roll along a curved back as your legs follow.
    keyframe: round back
  - text: Bring your heels close and reach out to stand.
    keyframe: reach forward
feelCues: [A lift going down, 'Slow, then whoosh', Look at my belly button]
commonMistakes:
  - symptom: Your arms give way and you drop onto your head.
    correction: Ask for a lower box and count two seconds as you bend.
    remedialSkillId: mat-wall-walk
safetyNote: >-
  Use a low, steady box, with your coach guiding your hips. The top of your head must never take
  the landing.
requiresInstructor: true
quiz:
  - prompt: Where are your hips before you roll?
    options: [Over the box, Level with your head, Over your shoulders]
    correctIndex: 2
    reason: From there you only have to tip a little to start rolling.
  - prompt: How do your arms bend?
    options: [Slowly, All at once, One at a time]
    correctIndex: 0
    reason: Your arms are the brakes that set you down gently.
  - prompt: After your hands, what meets the mat first?
    options: [Your forehead, The back of your head, Your bottom]
    correctIndex: 1
    reason: A tucked chin lets the roll run on to your shoulders.
